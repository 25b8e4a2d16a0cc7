import fc from "fast-check";
import { createContactMask } from "./contactMask";

describe("createContactMask", () => {
	it.each([
		"0501234567",
		"+966 50 123 4567",
		"(011) 234-5678",
		"050.123.4567",
		"050 - 123 - 4567",
		"9988 7766",
		"٠٥٠١٢٣٤٥٦٧",
		"+٩٦٦ ٥٠ ١٢٣ ٤٥٦٧",
		"۰۵۰۱۲۳۴۵۶۷",
		"05٠١٢٣4567",
		"050\u200e123\u00a04567",
	])("masks the phone number %s", (phoneNumber) => {
		expect(createContactMask().maskText(`اتصل ${phoneNumber} now`)).toBe("اتصل [PHONE_1] now");
	});

	it.each([
		"hello@dallah.sa",
		"First.Last+tag@mail.example.com",
		"noura١٩٩٠@example.com",
		"0501234567@example.com",
		"نورة@مثال.السعودية",
		"hello%40dallah.sa",
	])("masks the email address %s", (address) => {
		expect(createContactMask().maskText(`Write to ${address}.`)).toBe("Write to [EMAIL_1].");
	});

	it.each(["Latte 15.00", "Open 07:00-23:00", "Since 1998", "@dallah.coffee", "Tea 1,250\n1,500"])(
		"leaves %j as it is",
		(text) => {
			expect(createContactMask().maskText(text)).toBe(text);
		},
	);

	it("gives a repeated contact the same placeholder", () => {
		expect(createContactMask().maskText("0501234567, 0507654321, 0501234567")).toBe(
			"[PHONE_1], [PHONE_2], [PHONE_1]",
		);
	});

	it("restores any masked text exactly", () => {
		const fragment = fc.oneof(
			fc.string(),
			fc.constantFrom("0501234567", "a@b.sa", "[PHONE_1]", "٠٥٠١٢٣٤٥٦٧"),
		);
		const property = fc.property(fc.array(fragment), (fragments) => {
			const { maskText, restoreText } = createContactMask();
			expect(restoreText(maskText(fragments.join("")))).toBe(fragments.join(""));
		});

		fc.assert(property, { seed: 7 });
	});
});
