export * from "./fonts";
export * from "./pageColors";
export * from "./pageTheme";
export * from "./presets";
