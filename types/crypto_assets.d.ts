declare module '@chancery/crypto-engine/generated/*' {
    const assetModule: number | string;
    export default assetModule;
}
