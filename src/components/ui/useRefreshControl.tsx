import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "@/theme";

/** Returns a scroll view's refreshControl. It spins only for a pull, so a background refetch does not move the content. */
export function useRefreshControl(
	refreshData: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
	const { colors } = useTheme();
	const [isRefreshing, setIsRefreshing] = useState(false);

	function handleRefresh(): void {
		setIsRefreshing(true);
		void refreshData().finally(() => setIsRefreshing(false));
	}

	return (
		<RefreshControl
			refreshing={isRefreshing}
			onRefresh={handleRefresh}
			tintColor={colors.textSecondary}
			colors={[colors.accent]}
			progressBackgroundColor={colors.surface}
		/>
	);
}
