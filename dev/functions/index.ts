import "./emulatorEnvironment";
import { once } from "es-toolkit";
import { createFunctions } from "../../functions/src/createFunctions";
import { createDevDependencies } from "./dependencies";

module.exports = createFunctions(once(createDevDependencies));
