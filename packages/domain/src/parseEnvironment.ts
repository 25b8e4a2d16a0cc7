import * as z from "zod";

/** An http(s) URL that may include a path, without its trailing slash. */
export const baseUrlSchema = z
	.url({ protocol: /^https?$/ })
	.transform((url) => url.replace(/\/+$/, ""));

/** Parses environment variables. Throws an error that names each missing or invalid one. */
export function parseEnvironment<Schema extends z.ZodType>(
	schema: Schema,
	variables: Record<string, string | undefined>,
): z.infer<Schema> {
	const result = schema.safeParse(variables);
	if (result.success) return result.data;
	const problems = result.error.issues.map(({ path, message }) => {
		const name = String(path[0]);
		return variables[name] ? `${name} is invalid (${message})` : `${name} is not set`;
	});
	throw new Error(`Invalid configuration: ${problems.join("; ")}`);
}
