/** The product's own look, for the documents that belong to no owner. */
export const SITE_STYLES = `
	:root {
		color-scheme: light dark;
		--background: #f7f6f3;
		--tint: #e1f1eb;
		--surface: #fff;
		--border: #e6e5e0;
		--text: #121413;
		--text-secondary: #5d625f;
		--text-accent: #0a6b57;
		--text-on-accent: #fff;
		--error: #be2a1e;
		--error-background: #fbe9e7;
		--card-radius: 18px;
		--chip-radius: 30px;
	}
	@media (prefers-color-scheme: dark) {
		:root {
			--background: #191b1b;
			--tint: #1c3830;
			--surface: #242727;
			--border: #323636;
			--text: #f1f2ef;
			--text-secondary: #a9afac;
			--text-accent: #4cd3ac;
			--text-on-accent: #07231c;
			--error: #ff8a7e;
			--error-background: #3b2322;
		}
	}
	header, main { max-width: 600px; }
	header { padding: 16px 0 36px; }
	.brand { display: flex; align-items: center; gap: 10px; min-height: 44px; font-size: 1.15rem; font-weight: 700; }
	.brand svg { width: 38px; height: 38px; }
	h1 { font-size: 2.125rem; line-height: 1.4; text-wrap: balance; }
	h1:lang(en) { letter-spacing: -.03em; line-height: 1.12; }
	h2 { font-size: 1.0625rem; }
	p { color: var(--text-secondary); }
	h1 + p { margin: 10px 0 26px; font-size: 1.0625rem; }
	section { display: grid; gap: 8px; margin-top: 12px; padding: 18px 20px; }
	section p { font-size: .95rem; line-height: 1.65; }
	section h2 { display: flex; align-items: center; gap: 12px; }
	section h2 svg, .notice > svg { box-sizing: content-box; background: var(--tint); color: var(--text-accent); }
	section h2 svg { width: 20px; height: 20px; padding: 9px; border-radius: 12px; }
	.button {
		justify-content: center;
		gap: 10px;
		width: 100%;
		min-height: 54px;
		margin-top: 20px;
		padding: 8px 20px;
		border: 0;
		border-radius: 16px;
		background: var(--text-accent);
		color: var(--text-on-accent);
		font-weight: 700;
	}
	section .button { margin-top: 4px; }
	.notice { display: grid; flex: 1; place-content: center; justify-items: center; gap: 24px; padding-top: 32px; text-align: center; }
	.notice > svg { width: 32px; height: 32px; padding: 22px; border-radius: 26px; }
	.notice h1, .notice h2 { font-size: 1.5rem; }
	.notice p { margin: 8px 0 0; font-size: 1rem; text-wrap: balance; }
	.notice hr { width: 40px; border: 1px solid var(--border); }
	fieldset { border: 0; }
	legend, form > label { display: block; margin-bottom: 8px; font-weight: 700; }
	form > label { margin-top: 22px; }
	fieldset label { display: flex; align-items: center; gap: 12px; min-height: 52px; padding: 8px 16px; cursor: pointer; }
	fieldset label + label { border-top: 1px solid var(--border); }
	input { flex: none; width: 20px; height: 20px; accent-color: var(--text-accent); }
	textarea { display: block; width: 100%; padding: 14px 16px; color: inherit; font: inherit; resize: vertical; }
	[role=alert] { margin: 10px 0; padding: 10px 14px; border-radius: 12px; background: var(--error-background); color: var(--error); }
`;
