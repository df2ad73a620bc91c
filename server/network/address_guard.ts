import ipaddr from 'ipaddr.js';

export type AddressGuard = (address: string) => boolean;

const GLOBAL_IPV6_NETWORK = ipaddr.parseCIDR('2000::/3');

/** Returns a predicate that accepts public unicast IP addresses, and those within the CIDRs of `privateNetworks`. */
export function createAddressGuard(privateNetworks: readonly string[]): AddressGuard {
    const networks = privateNetworks.map((cidr) => ipaddr.parseCIDR(cidr));

    return (addressText) => {
        // `process` converts an IPv4-mapped IPv6 address to the IPv4 address that a connection would reach.
        const address = ipaddr.process(addressText);
        const isPublic = address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6_NETWORK));
        return isPublic || networks.some((network) => network[0].kind() === address.kind() && address.match(network));
    };
}
