import * as z from "zod";
import { createTextSchema } from "../text";
import type { CallableDefinition } from "./callableDefinition";

export const MAX_CRASH_STACK_LENGTH = 8000;

export const reportCrashRequestSchema = z.strictObject({
	stack: createTextSchema(MAX_CRASH_STACK_LENGTH),
	platform: createTextSchema(20),
	appVersion: createTextSchema(20),
});

export interface CrashCallables {
	reportCrash: CallableDefinition<typeof reportCrashRequestSchema, null>;
}
