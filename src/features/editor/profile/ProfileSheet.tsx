import { useForm, useSelector } from "@tanstack/react-form";
import {
	createPageFieldsEdit,
	hasLocalizedText,
	LANGUAGES,
	type LocalizedText,
	MAX_LENGTHS,
	type PageFields,
} from "@wijha/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/page/Avatar";
import { IMAGE_FIELD_SIZE, ImageField } from "@/components/page/ImageField";
import { LocalizedTextFields } from "@/components/page/LocalizedTextFields";
import { usePageTheme } from "@/components/page/usePageTheme";
import { useSubmitEdits } from "@/components/page/useSubmitEdits";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { FormSheet } from "@/components/ui/sheets/FormSheet";
import { PickerSheet } from "@/components/ui/sheets/PickerSheet";
import { Text } from "@/components/ui/Text";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { CountrySheet } from "../components/CountrySheet";
import { listTimeZoneOptions } from "../regions";
import { fitsMaxLength, mergeValidSlots } from "../textSlots";
import { HandleSheet } from "./HandleSheet";
import { type PageDetail, PageDetails } from "./PageDetails";

/** Every change is saved as it is made. Only text over its maximum length stays in the form. */
export function ProfileSheet({ onClose }: { onClose(): void }): ReactNode {
	const { t } = useTranslation();
	const { submitEdits } = useSubmitEdits();
	const pageTheme = usePageTheme();
	const page = usePageStore(({ content }) => content.page);
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	const editingLanguage = useSettingsStore((settings) => settings.editingLanguage);
	const [openDetail, setOpenDetail] = useState<PageDetail | null>(null);

	const form = useForm({ defaultValues: { displayName: page.displayName, bio: page.bio } });
	const { displayName, bio } = useSelector(form.store, ({ values }) => values);
	const isValid =
		fitsMaxLength(displayName, MAX_LENGTHS.displayName) && fitsMaxLength(bio, MAX_LENGTHS.bio);

	function saveFields(fields: Partial<PageFields>): void {
		submitEdits([createPageFieldsEdit(fields)]);
	}

	function changeText(name: "displayName" | "bio", typedText: LocalizedText): void {
		form.setFieldValue(name, typedText);
		saveFields({ [name]: mergeValidSlots(page[name], typedText, MAX_LENGTHS[name]) });
	}

	function closeDetail(): void {
		setOpenDetail(null);
	}

	return (
		<>
			<FormSheet
				title={t("profile.title")}
				onClose={onClose}
				hasUnsavedChanges={!isValid}
				footer={<Button label={t("common.done")} isDisabled={!isValid} onPress={onClose} />}
			>
				<ImageField
					kind="avatar"
					imageUrl={page.avatarUrl}
					onChange={(avatarUrl) => saveFields({ avatarUrl })}
					placeholder={
						<Avatar
							page={page}
							theme={pageTheme}
							language={editingLanguage}
							size={IMAGE_FIELD_SIZE}
						/>
					}
				/>
				<LocalizedTextFields
					label={t("profile.name")}
					value={displayName}
					onChange={(text) => changeText("displayName", text)}
					maxLength={MAX_LENGTHS.displayName}
					autoFocus={!hasLocalizedText(displayName)}
				/>
				<LocalizedTextFields
					label={t("profile.bio")}
					value={bio}
					onChange={(text) => changeText("bio", text)}
					maxLength={MAX_LENGTHS.bio}
					multiline
				/>
				<Section label={t("profile.defaultLanguage")}>
					<SegmentedControl
						label={t("profile.defaultLanguage")}
						options={LANGUAGES.map((language) => ({
							value: language,
							label: t(`common.languages.${language}`),
						}))}
						value={page.defaultLang}
						onChange={(defaultLang) => saveFields({ defaultLang })}
					/>
					<Text variant="caption" color="textSecondary">
						{t("profile.defaultLanguageHint")}
					</Text>
				</Section>
				<PageDetails onEdit={setOpenDetail} />
			</FormSheet>
			{openDetail === "handle" && <HandleSheet onClose={closeDetail} />}
			{openDetail === "country" && (
				<CountrySheet
					value={page.countryCode}
					onChange={(countryCode) => saveFields({ countryCode })}
					onClose={closeDetail}
				/>
			)}
			{openDetail === "timeZone" && (
				<PickerSheet
					title={t("profile.timeZone")}
					options={listTimeZoneOptions(page.timeZone, appLanguage)}
					value={page.timeZone}
					onChange={(timeZone) => saveFields({ timeZone })}
					onClose={closeDetail}
				/>
			)}
		</>
	);
}
