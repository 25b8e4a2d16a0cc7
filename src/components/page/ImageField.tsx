import { useMutation } from "@tanstack/react-query";
import type { MediaKind } from "@wijha/domain";
import ImageOff from "lucide-react-native/icons/image-off";
import ImagePlus from "lucide-react-native/icons/image-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Touchable } from "@/components/ui/Touchable";
import { pickImage } from "@/services/images/pickImage";
import { useServices } from "@/services/services";
import { RADII } from "@/theme";
import { PageImage } from "./PageImage";

export const IMAGE_FIELD_SIZE = 72;

interface ImageFieldProps {
	kind: MediaKind;
	imageUrl: string | null;
	/** Receives the local image URL of a picked image, or null when the user removes the image. */
	onChange(imageUrl: string | null): void;
	/** Replaces the default tile while imageUrl is null. */
	placeholder?: ReactNode;
}

/** An image with the controls to pick, replace and remove it. */
export function ImageField({ kind, imageUrl, onChange, placeholder }: ImageFieldProps): ReactNode {
	const { t } = useTranslation();
	const { localImages, openSystemSettings } = useServices();
	const {
		mutate: startPick,
		data: result,
		isPending,
	} = useMutation({
		mutationFn: () => pickImage(kind, localImages),
		networkMode: "always",
		onSuccess: (pickResult) => {
			if (pickResult.ok && pickResult.value !== null) onChange(pickResult.value);
		},
	});
	const settingsAction = {
		label: t("images.openSettings"),
		onPress: () => void openSystemSettings(),
	};

	return (
		<View style={styles.field}>
			<View style={styles.row}>
				<Touchable aria-hidden tabIndex={-1} disabled={isPending} onPress={startPick}>
					{imageUrl ? (
						<PageImage
							imageUrl={imageUrl}
							size={IMAGE_FIELD_SIZE}
							borderRadius={kind === "avatar" ? IMAGE_FIELD_SIZE / 2 : RADII.tile}
						/>
					) : (
						(placeholder ?? (
							<IconTile size={IMAGE_FIELD_SIZE}>
								<Icon icon={ImagePlus} size={26} color="textSecondary" />
							</IconTile>
						))
					)}
				</Touchable>
				<Button
					variant="secondary"
					size="small"
					label={t(imageUrl ? "images.change" : "images.add")}
					isLoading={isPending}
					onPress={startPick}
					style={styles.pickButton}
				/>
				{imageUrl !== null && (
					<IconButton icon={ImageOff} label={t("images.remove")} onPress={() => onChange(null)} />
				)}
			</View>
			{result?.ok === false && (
				<Banner
					tone="error"
					message={t(`images.errors.${result.error}`)}
					action={result.error === "permissionDenied" ? settingsAction : undefined}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: 12 },
	row: { flexDirection: "row", alignItems: "center", gap: 10 },
	pickButton: { flexShrink: 1, marginStart: 6 },
});
