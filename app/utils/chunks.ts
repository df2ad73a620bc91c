export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
    const chunkCount = Math.ceil(items.length / chunkSize);
    return Array.from({length: chunkCount}, (_value, index) => items.slice(index * chunkSize, (index + 1) * chunkSize));
}
