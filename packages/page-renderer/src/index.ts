export * from "./documents/renderArticle";
export * from "./documents/renderErrorDocument";
export * from "./documents/renderReportForm";
export { listSiteFontSources } from "./documents/siteLayout";
export type { RenderedDocument } from "./htmlDocument";
export { BLOCK_ICONS, type BlockIconName } from "./linkIcons";
export { PAGE_STRINGS } from "./page/pageStrings";
export * from "./page/renderContactCard";
export type { ImageVariant, RenderOptions } from "./page/renderContext";
export { PREVIEW_IMAGE_SIZE } from "./page/renderHead";
export { type FontUsage, listFontUsages, renderPublicPage } from "./page/renderPublicPage";
export { detectTextLanguage } from "./page/renderText";
export {
	arrangeBlocks,
	getNameInitial,
	listVisibleBlocks,
	resolvePageName,
	type VisibleBlock,
	type VisibleMenu,
} from "./page/visibleContent";
export * from "./sitePaths";
export type { FontSource } from "./styles/themeStyles";
