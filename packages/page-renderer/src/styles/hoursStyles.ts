export const HOURS_STYLES = `
	.hours { margin-top: 12px; }
	.hours summary { display: inline-flex; }
	.hours summary::-webkit-details-marker { display: none; }
	.hours summary::before, .hours summary::after { content: ""; flex: none; width: 5px; height: 5px; }
	.hours summary::before { border: 2px solid var(--text-secondary); border-radius: 50%; }
	.hours .open::before { border-color: #22a060; background: #22a060; }
	.hours summary::after {
		margin: 0 2px;
		border: solid var(--text-secondary);
		border-width: 0 1.5px 1.5px 0;
		transform: translateY(-2px) rotate(45deg);
	}
	.hours[open] summary::after { transform: translateY(1px) rotate(225deg); }
	.hours table { width: 100%; margin-top: 10px; padding: 6px; border-spacing: 0; font-size: .9rem; }
	.hours th, .hours td { padding: 7px 14px; font-weight: 400; vertical-align: top; }
	.hours th {
		border-start-start-radius: calc(var(--card-radius) * .65);
		border-end-start-radius: calc(var(--card-radius) * .65);
		text-align: start;
	}
	.hours td {
		border-start-end-radius: calc(var(--card-radius) * .65);
		border-end-end-radius: calc(var(--card-radius) * .65);
		text-align: end;
	}
	.hours [aria-current] > * { background: var(--tint); box-shadow: 0 0 0 .5px var(--tint); }
`;
