import {
	type ComponentRef,
	createContext,
	type ReactNode,
	type Ref,
	use,
	useImperativeHandle,
	useRef,
} from "react";
import { TextInput as NativeTextInput, Platform, type TextInputProps } from "react-native";
import { getMaxFontScale, useTheme } from "@/theme";

export type TextInputRef = ComponentRef<typeof NativeTextInput> | null;

/**
 * While a sheet slides in, the ref of the input that it will focus afterwards. KeyboardAwareScrollView
 * measures an input when it gains focus, and would scroll one that is still below the screen out of view.
 */
export const DeferredFocusContext = createContext<Ref<TextInputRef>>(null);

/** React Native's TextInput in the theme's colours, with an autoFocus that waits until its sheet has opened. */
export function TextInput({
	autoFocus = false,
	ref,
	...inputProps
}: TextInputProps & { ref?: Ref<TextInputRef> }): ReactNode {
	const { colors } = useTheme();
	const deferredFocusRef = use(DeferredFocusContext);
	const inputRef = useRef<TextInputRef>(null);
	useImperativeHandle<TextInputRef, TextInputRef>(ref, () => inputRef.current, []);
	useImperativeHandle<TextInputRef, TextInputRef>(
		autoFocus ? deferredFocusRef : null,
		() => inputRef.current,
		[],
	);
	return (
		<NativeTextInput
			placeholderTextColor={colors.textSecondary}
			cursorColor={colors.accent}
			// iOS takes its cursor's colour from selectionColor, which Android paints opaquely behind the text.
			selectionColor={Platform.OS === "ios" ? colors.accent : colors.accentMuted}
			maxFontSizeMultiplier={getMaxFontScale("input")}
			{...inputProps}
			ref={inputRef}
			autoFocus={autoFocus && deferredFocusRef === null}
		/>
	);
}
