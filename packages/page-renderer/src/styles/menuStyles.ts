export const MENU_STYLES = `
	#menu { margin-top: 28px; scroll-margin-top: 16px; }
	#menu, .category { outline: none; }
	#menu h2 { margin: 0; font-size: 1.35rem; }
	nav {
		position: sticky;
		z-index: 1;
		top: 0;
		display: flex;
		gap: 8px;
		margin: 0 -20px -8px;
		padding: 10px 20px;
		overflow-x: auto;
		scrollbar-width: none;
	}
	nav.stuck { background: var(--background); box-shadow: 0 1px var(--border); }
	nav .chip { flex: none; max-width: 75%; padding: 0 14px; }
	nav span { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; line-height: 2.4; }
	nav [aria-current=true] {
		border-color: var(--text-accent);
		background: var(--accent);
		color: var(--text-on-accent);
	}
	.category { scroll-margin-top: 76px; }
	.category + .category { margin-top: 26px; }
	h3 { font-size: 1.125rem; }
	.item { display: flex; gap: 14px; margin-top: 11px; padding: 14px 16px; }
	.item > div { display: flex; flex: 1; flex-direction: column; gap: 3px; min-width: 0; }
	.item p, .facts { color: var(--text-secondary); font-size: .875rem; }
	.item p { white-space: pre-line; text-wrap: pretty; }
	.facts {
		display: flex;
		flex-wrap: wrap;
		align-items: baseline;
		gap: 3px 12px;
		margin-top: auto;
		padding-top: 4px;
	}
	.facts:empty { display: none; }
	.facts b { color: var(--text-accent); font-size: .95rem; }
	.facts > span { font-size: .8rem; }
	.option { display: flex; flex-wrap: wrap; align-items: baseline; gap: 0 8px; width: 100%; }
	.option::after { content: ""; flex: 1; border-bottom: 2px dotted var(--border); }
	.option b { order: 1; }
	.photo { align-self: start; cursor: zoom-in; }
	.photo img {
		display: block;
		border-radius: calc(var(--card-radius) * .7);
		background: var(--tint);
		object-fit: cover;
	}
	.sold-out { background: none; }
	.sold-out h4, .sold-out b { color: var(--text-secondary); }
	.sold-out b {
		padding: 2px 10px;
		border-radius: var(--chip-radius);
		background: var(--tint);
		font-size: .8rem;
	}
	.sold-out img { filter: grayscale(1); opacity: .6; }
	.visually-hidden { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
	dialog {
		width: min(100% - 32px, 540px, 75vh);
		margin: auto;
		border: 0;
		border-radius: var(--card-radius);
		background: var(--surface);
		color: inherit;
	}
	dialog::backdrop { background: #000c; }
	dialog button { position: absolute; top: 10px; inset-inline-end: 10px; }
	dialog img { display: block; width: 100%; height: auto; max-height: 75vh; object-fit: contain; }
	dialog h4 { padding: 14px 16px; }
	@media (scripting: none) { nav { position: static; } }
	@media (hover: hover) { nav { scrollbar-width: thin; } }
	@media (prefers-reduced-motion: no-preference) { html, nav { scroll-behavior: smooth; } }
`;
