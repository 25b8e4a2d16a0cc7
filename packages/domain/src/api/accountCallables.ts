import * as z from "zod";
import { pageFieldsSchema } from "../page";
import type { CallableDefinition } from "./callableDefinition";

export const initializeAccountRequestSchema = z.strictObject(
	pageFieldsSchema.pick({ defaultLang: true, countryCode: true, timeZone: true }).shape,
);

export interface AccountCallables {
	initializeAccount: CallableDefinition<typeof initializeAccountRequestSchema, null>;
}
