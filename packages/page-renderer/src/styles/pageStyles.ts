export const PAGE_STYLES = `
	header { position: relative; padding: 3rem 0 8px; text-align: center; }
	.toolbar { position: absolute; top: 16px; width: 100%; }
	.toolbar [lang] { font-family: inherit; }
	.avatar {
		display: grid;
		place-content: center;
		width: 106px;
		height: 106px;
		margin: 0 auto 12px;
		border: 5px solid var(--surface);
		border-radius: 50%;
		background: var(--accent) padding-box;
		box-shadow: 0 12px 28px #0002;
		color: var(--text-on-accent);
		font-size: 42px;
		font-weight: 700;
		object-fit: cover;
	}
	h1 { font-size: 1.75rem; text-wrap: balance; }
	h1.long { font-size: 1.375rem; }
	h1:lang(en) { line-height: 1.25; }
	.bio {
		max-width: 26rem;
		margin: 6px auto 0;
		color: var(--text-secondary);
		white-space: pre-line;
		text-wrap: balance;
	}
	.icons { display: flex; flex-wrap: wrap; justify-content: center; gap: 12px; margin: 6px 0 18px; }
	.icons a { width: 46px; height: 46px; }
	h2 { margin-top: 26px; font-size: 1.125rem; }
	.button {
		gap: 13px;
		margin-top: 11px;
		padding: 17px 20px;
		border-radius: var(--button-radius);
		font-weight: 700;
	}
	.button span { flex: 1; }
	.button span, .toolbar bdi, .avatar span { text-box: trim-both cap alphabetic; }
	.button span:lang(ar), .toolbar :lang(ar), .avatar :lang(ar):not(:has(bdi)) { text-box-edge: ex alphabetic; }
	.button svg { color: var(--text-accent); }
	.button::after {
		content: "";
		width: 7px;
		height: 7px;
		margin: 0 4px;
		border: solid;
		border-width: 1.5px 1.5px 0 0;
		opacity: .55;
		transform: rotate(45deg);
	}
	[dir=rtl] .button::after { transform: rotate(225deg); }
	.featured { background: var(--accent); border-color: var(--text-accent); }
	.featured, .featured svg { color: var(--text-on-accent); }
	#toast {
		position: fixed;
		z-index: 2;
		bottom: 32px;
		left: 50%;
		padding: 10px 20px;
		border-radius: var(--chip-radius);
		background: var(--text);
		color: var(--background);
		transform: translateX(-50%);
	}
	@media (scripting: none) { #share { display: none; } }
	@media (max-width: 23.4em) { header { padding-top: 4.25rem; } }
	@media (min-width: 700px) { header { margin-top: 24px; } }
`;

export const EMPTY_PAGE_STYLES = `
	.empty {
		display: grid;
		justify-items: center;
		gap: 10px;
		margin-top: 20px;
		padding: 32px 20px;
		color: var(--text-secondary);
		text-align: center;
		text-wrap: balance;
	}
	.empty svg { box-sizing: content-box; padding: 13px; border-radius: 50%; background: var(--tint); color: var(--text-accent); }
`;
