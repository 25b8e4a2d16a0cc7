import { countBy, maxBy, meanBy, range, uniq } from "es-toolkit";
import { isPriceText } from "../../menu";
import { hasArabicLetters, normalizeDigits } from "../../text";
import { getComparisonKey } from "../comparisonKey";
import { isCurrencyWord } from "./cellValues";
import { type ColumnField, type Columns, hasColumn } from "./columnHeaders";
import type { TableHeader } from "./tableLayout";
import { countFilledCells, isPricedRow, type TableRow } from "./tableRows";

interface ColumnProfile {
	content: "empty" | "sequence" | "price" | "currency" | "arabic" | "latin";
	distinctCount: number;
	meanLength: number;
}

/** A category column repeats its values: it has at most this share of a name column's distinct values. */
const MAX_CATEGORY_DISTINCT_RATIO = 0.75;
const MIN_DESCRIPTION_LENGTH = 20;

/** Returns the columns of `header`. Without a name column, the only unknown column or the description takes that role. */
export function completeHeaderColumns({ row, columns }: TableHeader): Columns | undefined {
	if (hasColumn(columns, "name")) return columns;
	const unknownIndexes = range(columns.length).filter(
		(index) => !columns[index] && /\p{L}{3}/u.test(row.cells[index] ?? ""),
	);
	if (unknownIndexes.length === 1) {
		return columns.map((column, index) =>
			index === unknownIndexes[0] ? { field: "name" } : column,
		);
	}
	if (unknownIndexes.length > 1 || !hasColumn(columns, "description")) return undefined;
	return columns.map((column) =>
		column?.field === "description" ? { ...column, field: "name" } : column,
	);
}

/** Infers the columns of a table without a header from their content. Returns undefined when two fit one field. */
export function inferColumns(rows: readonly TableRow[]): Columns | undefined {
	const itemRows = rows.filter((row) => countFilledCells(row) > 1);
	const profiles = range(getCommonCellCount(itemRows.filter(isPricedRow))).map((index) =>
		profileColumn(itemRows.map(({ cells }) => cells[index] ?? "").filter(Boolean)),
	);
	const fields = profiles.map((profile) => inferField(profile, profiles));
	const keys = profiles.flatMap(({ content }, index) =>
		fields[index] ? [`${fields[index]} ${content}`] : [],
	);
	const isUnambiguous = fields.includes("name") && uniq(keys).length === keys.length;
	return isUnambiguous ? fields.map((field) => field && { field }) : undefined;
}

function getCommonCellCount(rows: readonly TableRow[]): number {
	const cellCounts = rows.map(({ cells }) => cells.length);
	const rowCounts = countBy(cellCounts, (cellCount) => cellCount);
	return maxBy(cellCounts, (cellCount) => rowCounts[cellCount] ?? 0) ?? 0;
}

function profileColumn(values: readonly string[]): ColumnProfile {
	return {
		content: classifyValues(values),
		distinctCount: uniq(values.map(getComparisonKey)).length,
		meanLength: meanBy(values, (value) => value.length),
	};
}

function classifyValues(values: readonly string[]): ColumnProfile["content"] {
	const isMostly = (predicate: (value: string) => boolean): boolean =>
		values.filter(predicate).length > values.length / 2;
	if (values.length === 0) return "empty";
	if (
		values.length > 1 &&
		values.every((value, index) => normalizeDigits(value) === String(index + 1))
	)
		return "sequence";
	if (isMostly(isPriceText)) return "price";
	if (isMostly(isCurrencyWord)) return "currency";
	return isMostly(hasArabicLetters) ? "arabic" : "latin";
}

function inferField(
	profile: ColumnProfile,
	profiles: readonly ColumnProfile[],
): ColumnField | undefined {
	const { content } = profile;
	if (content === "empty") return undefined;
	if (content === "price" || content === "currency") return content;
	// The values 1, 2, 3 number the rows, unless no other column holds the prices.
	if (content === "sequence")
		return profiles.some((other) => other.content === "price") ? undefined : "price";

	const textProfiles = profiles.filter(
		(other) => other.content === "arabic" || other.content === "latin",
	);
	const index = textProfiles.indexOf(profile);
	const precedesName = textProfiles
		.slice(index + 1)
		.some((other) => profile.distinctCount <= other.distinctCount * MAX_CATEGORY_DISTINCT_RATIO);
	if (precedesName) return "category";
	const followsName = textProfiles
		.slice(0, index)
		.some((other) => other.content === content && other.distinctCount >= profile.distinctCount);
	return followsName && profile.meanLength >= MIN_DESCRIPTION_LENGTH ? "description" : "name";
}
