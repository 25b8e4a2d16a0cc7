import { baseUrlSchema, parseEnvironment } from "@wijha/domain";
import * as z from "zod";

const configSchema = z.object({
	PUBLIC_BASE_URL: baseUrlSchema,
	TRUSTED_PROXY_COUNT: z.coerce.number().int().min(1),
	HMAC_SECRET: z.string().min(32),
});
export type Config = z.infer<typeof configSchema>;

export function parseConfig(variables: NodeJS.ProcessEnv): Config {
	return parseEnvironment(configSchema, variables);
}
