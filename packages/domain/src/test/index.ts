export * from "./fixtures";
/** Inputs as people type them. The expected values are model-labelled; null means refused. */
export { default as INPUT_CASES } from "./inputCases.json";
