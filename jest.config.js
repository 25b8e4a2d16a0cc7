const ALIASES = { "^@/(.*)$": "<rootDir>/src/$1" };

/** Packages that ship only ES modules, which Jest has to transform. */
const ESM_PACKAGES = "@lucide|country-to-currency|jose|nodemailer|qr/|react-error-boundary";
const REACT_NATIVE_PACKAGES =
	"react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom|reanimated-color-picker|lucide-react-native";

function createNodeProject(displayName, directories) {
	return {
		displayName,
		testEnvironmentOptions: { globalsCleanup: "off" },
		testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
		transform: { "\\.(ts|m?js)$": "@swc/jest" },
		transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
		moduleNameMapper: ALIASES,
	};
}

function createScreenProject(platform) {
	// Components are tested as they ship: compiled by the React Compiler.
	const createBabelTransform = (supportsReactCompiler) => [
		"babel-jest",
		{
			presets: ["babel-preset-expo"],
			caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler },
		},
	];
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ["<rootDir>/src/**/*.test.tsx"],
		resolver: "react-native-reanimated/jest/resolver",
		testEnvironmentOptions: { globalsCleanup: "off" },
		setupFiles: [
			"react-native-gesture-handler/jestSetup",
			"@shopify/flash-list/jestSetup",
			"<rootDir>/src/test/mockNativeModules.ts",
		],
		setupFilesAfterEnv: ["<rootDir>/src/test/resetState.ts"],
		transform: {
			"^(?!.*/node_modules/).+\\.tsx?$": createBabelTransform(true),
			"\\.mjs$": createBabelTransform(false),
		},
		transformIgnorePatterns: [
			`/node_modules/(?!${REACT_NATIVE_PACKAGES}|${ESM_PACKAGES})`,
			"/node_modules/react-native-reanimated/plugin/",
			"/node_modules/@react-native/babel-preset/",
		],
		moduleNameMapper: {
			...ALIASES,
			"^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src",
		},
	};
}

module.exports = {
	testTimeout: 60_000,
	maxWorkers: "100%",
	projects: [
		createNodeProject("unit", ["packages", "src", "dev"]),
		createNodeProject("emulator", ["functions", "tests"]),
		createScreenProject("ios"),
		createScreenProject("android"),
	],
};
