export * from "./actionEdits";
export * from "./actionSchema";
export * from "./messages";
export { findMissingTexts, listPageTexts, type MissingText } from "./pageTexts";
export * from "./quota";
export { filterApplicableTranslations } from "./translationAction";
