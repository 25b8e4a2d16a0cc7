export { formatCsv } from "./formatCsv";
