export * from "./linkDisplay";
export * from "./linkKinds";
export { buildLinkUrl, isPhoneLinkKind } from "./linkUrl";
export { detectLinkKind, parseLinkTarget } from "./parseLinkTarget";
export { isSocialLinkKind } from "./socialLinks";
