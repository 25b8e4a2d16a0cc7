export type AssistantCallables = Record<never, never>;
