rules_version = '2';

// Everything that no rule below allows is denied. Lengths and enumerations match the schemas in
// packages/domain. Reading a missing key is an error that denies the request, so a map whose keys
// are all read and whose size() is checked has no unknown key.
service cloud.firestore {
	match /databases/{database}/documents {
		match /users/{uid} {
			allow get: if isOwner(uid);
		}

		match /subscriptions/{subscriptionId} {
			allow read: if isOwner(resource.data.userId);
		}

		match /pages/{pageId} {
			allow get: if isOwner(pageId);
			allow update: if isOwner(pageId)
				&& !resource.data.isDeleting
				&& isValidPageUpdate(resource.data, request.resource.data)
				&& isAllowedByPlan(pageId, resource.data, request.resource.data);

			match /blocks/{id} {
				allow read: if isOwner(pageId);
				allow create, update: if canSetContent(pageId, id) && isValidBlock(request.resource.data);
				allow delete: if canChangeContent(pageId);
			}

			match /menuCategories/{id} {
				allow read: if isOwner(pageId);
				allow create, update: if canSetContent(pageId, id) && isValidCategory(request.resource.data);
				allow delete: if canChangeContent(pageId);
			}

			match /menuItems/{id} {
				allow read: if isOwner(pageId);
				allow create, update: if canSetContent(pageId, id) && isValidItem(request.resource.data);
				allow delete: if canChangeContent(pageId);
			}

			match /assistantMessages/{messageId} {
				allow read: if isOwner(pageId);
				allow update: if isOwner(pageId)
					&& !get(getPagePath(pageId)).data.isDeleting
					&& request.resource.data.diff(resource.data).affectedKeys().hasOnly(['actionStatuses'])
					&& isValidActionStatuses(request.resource.data.actionStatuses);
			}
		}

		// Access

		function isOwner(uid) {
			return request.auth != null && request.auth.uid == uid;
		}

		function getPagePath(pageId) {
			return /databases/$(database)/documents/pages/$(pageId);
		}

		// The public site's cache is keyed by the page document's update time, so content changes only
		// in a commit that also updates that document. That update requires a page that is not being deleted.
		function canChangeContent(pageId) {
			let pagePath = getPagePath(pageId);
			return isOwner(pageId) && getAfter(pagePath).data.revision > get(pagePath).data.revision;
		}

		function canSetContent(pageId, id) {
			let document = request.resource.data;
			return canChangeContent(pageId)
				&& id.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}')
				&& document.id == id
				&& document.pageId == pageId
				&& document.position is int;
		}

		// Plans

		function getEffectivePlan(uid) {
			let user = get(/databases/$(database)/documents/users/$(uid)).data;
			return user.planExpiresAt == null || user.planExpiresAt > request.time ? user.plan : 'free';
		}

		// Only a new paid value needs the plan, so a downgraded owner can keep or clear the old ones.
		function isAllowedByPlan(uid, before, after) {
			return (!setsCustomTheme(before, after) || getEffectivePlan(uid) in ['starter', 'pro'])
				&& (!after.hideBadge || before.hideBadge || getEffectivePlan(uid) == 'pro');
		}

		function setsCustomTheme(before, after) {
			return !(after.bgColor in [null, before.bgColor]
				&& after.accentColor in [null, before.accentColor]
				&& after.fontAr in [null, before.fontAr]
				&& after.fontEn in [null, before.fontEn]);
		}

		// Page

		function isValidPageUpdate(before, after) {
			return after.diff(before).affectedKeys().hasOnly([
					'defaultLang', 'displayName', 'bio', 'avatarUrl', 'countryCode', 'timeZone',
					'openingHours', 'showContactCard', 'themeId', 'bgColor', 'accentColor', 'buttonStyle',
					'fontAr', 'fontEn', 'hideBadge', 'revision', 'updatedAt', 'appliedSequenceNumbers'
				])
				&& after.revision is int
				&& after.revision == before.revision + 1
				&& after.updatedAt == request.time
				&& isValidSequenceNumbers(after.appliedSequenceNumbers)
				&& isValidProfile(after)
				&& isValidTheme(after);
		}

		// Rules have no loops, so the keys and the values are each checked as one joined string.
		function isValidSequenceNumbers(numbersByDeviceId) {
			return numbersByDeviceId.size() <= 20
				&& numbersByDeviceId.keys().join('').size() <= 720
				&& numbersByDeviceId.values().join('').matches('[0-9]{0,320}');
		}

		function isValidProfile(page) {
			return page.defaultLang in ['en', 'ar']
				&& isLocalizedText(page.displayName, 60)
				&& isLocalizedText(page.bio, 300)
				&& isOptionalImageUrl(page.avatarUrl)
				&& page.countryCode.matches('[A-Z]{2}')
				&& page.timeZone.matches('[A-Za-z0-9_+/-]{1,64}')
				&& (page.openingHours == null || isValidOpeningHours(page.openingHours))
				&& page.showContactCard is bool;
		}

		function isValidTheme(page) {
			return page.themeId.matches('paper|coffee|rose|midnight|palm|oud|gulf|saffron|lavender|emerald|dune|ember')
				&& isOptionalMatch(page.bgColor, '#[0-9A-F]{6}')
				&& isOptionalMatch(page.accentColor, '#[0-9A-F]{6}')
				&& page.buttonStyle.matches('rounded|pill|square')
				&& isOptionalMatch(page.fontAr, 'tajawal|cairo|el-messiri|readex-pro|alexandria|reem-kufi')
				&& isOptionalMatch(page.fontEn, 'geist|dm-sans|fraunces|space-grotesk|outfit|sora|lora')
				&& page.hideBadge is bool;
		}

		function isValidOpeningHours(hours) {
			return hours.size() == 7
				&& isValidShifts(hours.sunday)
				&& isValidShifts(hours.monday)
				&& isValidShifts(hours.tuesday)
				&& isValidShifts(hours.wednesday)
				&& isValidShifts(hours.thursday)
				&& isValidShifts(hours.friday)
				&& isValidShifts(hours.saturday);
		}

		// Up to 3 strings of the form "HH:mm-HH:mm", which has 11 characters.
		function isValidShifts(shifts) {
			return shifts.join(',').matches('(([01][0-9]|2[0-3]):[0-5][0-9]-([01][0-9]|2[0-3]):[0-5][0-9](,|$)){0,3}')
				&& shifts.join('').size() == shifts.size() * 11;
		}

		// Blocks

		function isValidBlock(block) {
			return block.hidden is bool
				&& isLocalizedText(block.label, 60)
				&& (block.type == 'link' ? isValidLink(block) : isValidHeadingBlock(block));
		}

		function isValidHeadingBlock(block) {
			return block.size() == 6
				&& (block.type == 'section' || (block.type == 'menu' && block.id == 'menu'));
		}

		// The server checks `target` against its link kind before it renders the link.
		function isValidLink(link) {
			return link.size() == 12
				&& link.linkKind.matches('website|whatsapp|instagram|tiktok|snapchat|phone|maps|email|x|youtube|telegram|facebook|linkedin|custom')
				&& (link.target == null || isText(link.target, 2048))
				&& link.displayStyle.matches('button|featured|icon')
				&& isLocalizedText(link.whatsappMessage, 300)
				&& isOptionalNonNegativeInt(link.startsAtMs)
				&& isOptionalNonNegativeInt(link.endsAtMs);
		}

		// Menu

		function isValidCategory(category) {
			return category.size() == 4 && isLocalizedText(category.name, 60);
		}

		function isValidItem(item) {
			return item.size() == 14
				&& item.categoryId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}')
				&& isLocalizedText(item.name, 60)
				&& isLocalizedText(item.description, 200)
				&& (item.price == null || isPrice(item.price))
				&& isValidPriceOptions(item.priceOptions)
				&& item.currency.matches('[A-Z]{3}')
				&& isOptionalImageUrl(item.photoUrl)
				&& item.hidden is bool
				&& item.soldOut is bool
				&& isOptionalNonNegativeInt(item.calories)
				&& (item.calories == null || item.calories <= 99999)
				&& isValidAllergens(item.allergens);
		}

		function isValidPriceOptions(options) {
			let optionCount = options.size();
			return options is list
				&& optionCount <= 4
				&& (optionCount < 1 || isValidPriceOption(options[0]))
				&& (optionCount < 2 || isValidPriceOption(options[1]))
				&& (optionCount < 3 || isValidPriceOption(options[2]))
				&& (optionCount < 4 || isValidPriceOption(options[3]));
		}

		function isValidPriceOption(option) {
			return option.size() == 2 && isLocalizedText(option.name, 30) && isPrice(option.price);
		}

		function isValidAllergens(allergens) {
			return allergens.size() <= 14
				&& allergens.hasOnly([
					'gluten', 'milk', 'eggs', 'treeNuts', 'peanuts', 'sesame', 'soy', 'fish', 'crustaceans',
					'molluscs', 'celery', 'mustard', 'lupin', 'sulphites'
				]);
		}

		// Assistant

		function isValidActionStatuses(statusesByActionIndex) {
			return statusesByActionIndex.keys().hasOnly(['0', '1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11'])
				&& statusesByActionIndex.values().hasOnly(['applied', 'dismissed']);
		}

		// Values. matches() tests the whole string, and is an error for any other type.

		function isText(value, maxLength) {
			return value is string && value.size() <= maxLength;
		}

		function isLocalizedText(value, maxLength) {
			return value.size() == 2 && isText(value.ar, maxLength) && isText(value.en, maxLength);
		}

		function isPrice(value) {
			return value.matches('[0-9]{1,9}[.][0-9]{2,3}');
		}

		function isOptionalMatch(value, pattern) {
			return value == null || value.matches(pattern);
		}

		function isOptionalImageUrl(value) {
			return value == null || (value.matches('https?://.+') && value.size() <= 2048);
		}

		function isOptionalNonNegativeInt(value) {
			return value == null || (value is int && value >= 0);
		}
	}
}
