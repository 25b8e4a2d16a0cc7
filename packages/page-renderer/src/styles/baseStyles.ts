/** The reset and the controls that owners' pages and the site's own documents share. */
export const BASE_STYLES = `
	* { box-sizing: border-box; margin: 0; padding: 0; }
	html {
		background: var(--background);
		color: var(--text);
		overflow-wrap: anywhere;
		-webkit-text-size-adjust: 100%;
		-webkit-tap-highlight-color: transparent;
	}
	body {
		display: flex;
		flex-direction: column;
		align-items: center;
		min-height: 100vh;
		min-height: 100svh;
		padding: 0 20px;
		background:
			radial-gradient(max(70vw, 520px) 340px at top, var(--tint), var(--background)) no-repeat;
	}
	header, main { width: 100%; max-width: 540px; }
	a, button { color: inherit; font: inherit; text-decoration: none; }
	svg { flex: none; width: 22px; height: 22px; }
	:focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }
	.card, .chip, .button { border: 1px solid var(--border); background: var(--surface); }
	.card { border-radius: var(--card-radius); }
	.chip, .button { display: flex; align-items: center; cursor: pointer; }
	.chip {
		justify-content: center;
		gap: 8px;
		min-height: 44px;
		padding: 0 16px;
		border-radius: var(--chip-radius);
		font-size: .9rem;
	}
	.round { width: 44px; padding: 0; }
	.toolbar { display: flex; justify-content: space-between; }
	.toolbar .chip svg { width: 18px; }
	.chip:active, .button:active { border-color: var(--text-accent); }
	footer {
		display: flex;
		flex-wrap: wrap;
		justify-content: center;
		margin-top: auto;
		padding: 32px 0 20px;
		color: var(--text-secondary);
		font-size: .8rem;
	}
	footer a { display: flex; align-items: center; justify-content: end; min-width: 44px; min-height: 44px; }
	footer a + a::before {
		content: "";
		width: 3px;
		height: 3px;
		margin: 0 10px;
		border-radius: 50%;
		background: currentColor;
	}
	@media (hover: hover) {
		.chip:hover, .button:hover { border-color: var(--text-accent); }
		footer a:hover { text-decoration: underline; }
	}
	@media (prefers-reduced-motion: no-preference) {
		.chip, .button { transition: transform .2s, border-color .2s; }
		.chip:active, .button:active { transform: scale(.97); }
	}
`;
