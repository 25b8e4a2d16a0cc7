import {
	formatOpeningStatus,
	formatShifts,
	getOpeningStatus,
	getWeekday,
	type OpeningHours,
	WEEKDAY_NAMES,
	WEEKDAYS,
} from "@wijha/domain";
import { html } from "hono/html";
import type { Html } from "../htmlDocument";
import { PAGE_STRINGS } from "./pageStrings";
import type { RenderContext } from "./renderContext";
import { renderFormattedText, renderLocalizedText } from "./renderText";

/** Renders the current status, which expands to the week. */
export function renderOpeningHours(
	context: RenderContext,
	openingHours: OpeningHours,
	timeZone: string,
): Html {
	const { language, now } = context;
	const status = getOpeningStatus(openingHours, timeZone, now);
	const rows = WEEKDAYS.map((weekday) => {
		const isToday = weekday === getWeekday(status.currentMinute);
		const shiftLines = formatShifts(openingHours[weekday], language).map(
			(line) => html`<div>${renderFormattedText(context, line, "regular")}</div>`,
		);
		return html`<tr${isToday && html` aria-current="date"`}>
			<th scope="row">${renderLocalizedText(context, WEEKDAY_NAMES[weekday], "regular")}</th>
			<td>${shiftLines}</td>
		</tr>`;
	});
	return html`<details class="hours">
		<summary class="chip${status.isOpen && " open"}">${renderFormattedText(context, formatOpeningStatus(status, language), "regular")}</summary>
		<table class="card" aria-label="${PAGE_STRINGS.openingHours[language]}">${rows}</table>
	</details>`;
}
