// @lucide/icons exports one module per icon but ships type declarations only for its barrel.
declare module "@lucide/icons/icons/*" {
	const icon: import("@lucide/icons").LucideIconData;
	export default icon;
}
