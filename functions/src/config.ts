import { baseUrlSchema, parseEnvironment } from "@wijha/domain";
import * as z from "zod";

export const PARAMETER_SCHEMAS = {
	PUBLIC_BASE_URL: baseUrlSchema,
	TRUSTED_PROXY_COUNT: z.coerce.number().int().min(1),
	SUPPORT_EMAIL: z.email(),
	APP_BUNDLE_ID: z.string().min(1),
	APP_STORE_ISSUER_ID: z.string().min(1),
	APP_STORE_KEY_ID: z.string().min(1),
	MAIL_FROM: z.email(),
	ASSISTANT_URL: z.url({ protocol: /^https?$/ }),
	ASSISTANT_MODEL: z.string().min(1),
	GUEST_ASSISTANT_DAILY_LIMIT: z.coerce.number().int().min(0),
};

/** The values that Secret Manager holds. */
export const SECRET_SCHEMAS = {
	HMAC_SECRET: z.string().min(32),
	SMTP_URL: z.url({ protocol: /^smtps?$/ }),
	ASSISTANT_API_KEY: z.string().min(1),
	APP_STORE_PRIVATE_KEY: z.string().includes("BEGIN PRIVATE KEY"),
};

const configSchema = z.object({ ...PARAMETER_SCHEMAS, ...SECRET_SCHEMAS });
export type Config = z.infer<typeof configSchema>;

export function parseConfig(variables: NodeJS.ProcessEnv): Config {
	return parseEnvironment(configSchema, variables);
}
