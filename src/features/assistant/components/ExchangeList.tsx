import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { SIZES } from "@/theme";
import type { Exchange, PromptProps } from "../conversation";
import { ChatScrollView } from "./ChatScrollView";
import { ExchangeItem, type ExchangeItemProps } from "./ExchangeItem";
import { ShortcutChips } from "./ShortcutChips";

interface ExchangeListProps extends Omit<ExchangeItemProps, "exchange">, PromptProps {
	exchanges: Exchange[];
}

export function ExchangeList({
	exchanges,
	onSubmitPrompt,
	...itemProps
}: ExchangeListProps): ReactNode {
	const listRef = useRef<FlashListRef<Exchange>>(null);
	const lastIndex = exchanges.length - 1;
	const isAnswered = exchanges[lastIndex]?.outgoingMessage === undefined;
	const [initialIndex] = useState(lastIndex);
	const [hasLoaded, setHasLoaded] = useState(false);

	// A reply can be taller than the screen, so it is shown from its start.
	useEffect(() => {
		if (hasLoaded)
			void listRef.current?.scrollToIndex({
				index: lastIndex,
				viewPosition: isAnswered ? 0 : 1,
				animated: true,
			});
	}, [hasLoaded, lastIndex, isAnswered]);

	return (
		<FlashList
			ref={listRef}
			data={exchanges}
			keyExtractor={({ id }) => id}
			// The key keeps a recycled cell from inheriting the state of another exchange's cards.
			renderItem={({ item }) => <ExchangeItem key={item.id} exchange={item} {...itemProps} />}
			renderScrollComponent={ChatScrollView}
			initialScrollIndex={initialIndex}
			onLoad={() => setHasLoaded(true)}
			contentContainerStyle={{ paddingHorizontal: SIZES.screenMargin }}
			ListFooterComponent={isAnswered ? <ShortcutChips onSubmitPrompt={onSubmitPrompt} /> : null}
		/>
	);
}
