import chartColumn from "@lucide/icons/icons/chart-column";
import check from "@lucide/icons/icons/check";
import clock from "@lucide/icons/icons/clock";
import compass from "@lucide/icons/icons/compass";
import languages from "@lucide/icons/icons/languages";
import qrCode from "@lucide/icons/icons/qr-code";
import share from "@lucide/icons/icons/share";
import userPlus from "@lucide/icons/icons/user-plus";
import x from "@lucide/icons/icons/x";
import { raw } from "hono/html";
import type { Html } from "./htmlDocument";
import { BLOCK_ICONS, renderStrokeIcon } from "./linkIcons";

const ICONS = {
	...BLOCK_ICONS,
	language: renderStrokeIcon(languages),
	share: renderStrokeIcon(share),
	contact: renderStrokeIcon(userPlus),
	close: renderStrokeIcon(x),
	chart: renderStrokeIcon(chartColumn),
	check: renderStrokeIcon(check),
	clock: renderStrokeIcon(clock),
	compass: renderStrokeIcon(compass),
	qrCode: renderStrokeIcon(qrCode),
};
export type IconName = keyof typeof ICONS;

/** Renders a decorative icon. Its control provides the accessible name. */
export function renderIcon(name: IconName): Html {
	return raw(ICONS[name].replace("<svg", '<svg aria-hidden="true"'));
}
