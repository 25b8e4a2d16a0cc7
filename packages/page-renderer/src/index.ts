export * from "./linkIcons";
