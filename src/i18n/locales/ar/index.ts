import analytics from "./analytics.json";
import assistant from "./assistant.json";
import auth from "./auth.json";
import common from "./common.json";
import dashboard from "./dashboard.json";
import editor from "./editor.json";
import handle from "./handle.json";
import images from "./images.json";
import importStrings from "./import.json";
import menu from "./menu.json";
import page from "./page.json";
import plans from "./plans.json";
import preview from "./preview.json";
import profile from "./profile.json";
import settings from "./settings.json";
import share from "./share.json";
import theme from "./theme.json";

export const ar = {
	analytics,
	assistant,
	auth,
	common,
	dashboard,
	editor,
	handle,
	images,
	import: importStrings,
	menu,
	page,
	plans,
	preview,
	profile,
	settings,
	share,
	theme,
};
