import "../functions/emulatorEnvironment";
import { once } from "es-toolkit";
import { createFunctionContext } from "../../functions/src/lib/callables";
import { createPublicSiteFunctions } from "../../functions/src/public-site";
import { PORTS } from "../environment";
import { createDevDependencies } from "../functions/dependencies";
import { startFunctionServer } from "./functionServer";

// The Functions emulator forks a worker per concurrent request and prefixes every URL, so the site has its own process.
const { servePublicSite } = createPublicSiteFunctions(
	createFunctionContext(once(createDevDependencies)),
);
void startFunctionServer(servePublicSite, PORTS.publicSite);
