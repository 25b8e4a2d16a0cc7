import { lanNetworkSync } from "lan-network";

process.env.EXPO_PUBLIC_DEV_HOST ??= lanNetworkSync().address;
process.env.REACT_NATIVE_PACKAGER_HOSTNAME = process.env.EXPO_PUBLIC_DEV_HOST;

// dev/environment.ts reads the host when it is imported, so the import must come after the assignment.
void import("./runDevelopment");
