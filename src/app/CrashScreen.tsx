import Wrench from "lucide-react-native/icons/wrench";
import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState, IconIllustration } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen>
			<ScrollBody>
				<EmptyState
					illustration={<IconIllustration icon={Wrench} />}
					title={t("common.crash.title")}
					message={t("common.crash.message")}
				>
					<Button label={t("common.retry")} onPress={resetErrorBoundary} />
				</EmptyState>
			</ScrollBody>
		</Screen>
	);
}
