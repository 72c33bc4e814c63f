import { BlockList, isIP } from "node:net";
import { z } from "zod";

const privateAddresses = new BlockList();
privateAddresses.addSubnet("127.0.0.0", 8);
privateAddresses.addSubnet("10.0.0.0", 8);
privateAddresses.addSubnet("172.16.0.0", 12);
privateAddresses.addSubnet("192.168.0.0", 16);
privateAddresses.addAddress("::1", "ipv6");
privateAddresses.addSubnet("fc00::", 7, "ipv6");

/** The host of `url`, without the brackets of an IPv6 literal. */
export function getUrlHost(url: URL): string {
  return url.hostname.replace(/^\[|\]$/g, "");
}

function isPrivateHost(host: string): boolean {
  const ipVersion = isIP(host);
  if (ipVersion === 0) return host === "localhost";
  return privateAddresses.check(host, ipVersion === 6 ? "ipv6" : "ipv4");
}

/** The URL of a service that receives credentials. Plain text must stay on a private network. */
export function createServiceUrlSchema(secureScheme: string, plainScheme: string) {
  return z
    .url({
      protocol: new RegExp(`^(${secureScheme}|${plainScheme})$`),
      error: `must be a URL that starts with ${secureScheme}://`,
      abort: true,
    })
    .refine((value) => {
      const url = new URL(value);
      return url.protocol === `${secureScheme}:` || isPrivateHost(getUrlHost(url));
    }, `must use ${secureScheme}:// unless the host is localhost or a private IP address`);
}

export const httpServiceUrlSchema = createServiceUrlSchema("https", "http");
