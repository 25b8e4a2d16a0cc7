/**
 * Opens photos in a dialog, scrolls to fragments without adding history entries, and marks the chip
 * of the category in view. A tapped chip stays marked while its category is on screen at the end of
 * the page, where the last categories cannot reach the top. Without it, photos and chips are plain links.
 */
export const MENU_SCRIPT = `
	const dialog = document.querySelector("dialog");
	const nav = document.querySelector("nav");
	const categories = Array.from(document.querySelectorAll(".category"));
	const getTop = (element) => element.getBoundingClientRect().top;

	function openPhoto(link) {
		const image = link.firstChild.cloneNode();
		const fullImage = new Image();
		fullImage.onload = () => image.src = link.href;
		fullImage.src = link.href;
		dialog.lastChild.replaceChildren(image, link.parentNode.querySelector("h4").cloneNode(true));
		dialog.showModal();
	}

	function scrollToFragment(link) {
		const target = document.querySelector(link.getAttribute("href"));
		target.focus({ preventScroll: true });
		target.scrollIntoView();
		if (nav) updateNavigation();
	}

	function findCurrentIndex() {
		const topIndex = Math.max(0, categories.filter((category) => getTop(category) < 120).length - 1);
		const focusedIndex = categories.indexOf(document.activeElement);
		const isAtEnd = scrollY + innerHeight > document.documentElement.scrollHeight - 2;
		if (!isAtEnd) return topIndex;
		return focusedIndex >= topIndex ? focusedIndex : categories.length - 1;
	}

	function updateNavigation() {
		nav.classList.toggle("stuck", getTop(nav) < 1);
		const chip = nav.children[findCurrentIndex()];
		const previousChip = nav.querySelector("[aria-current=true]");
		if (chip === previousChip) return;
		previousChip.setAttribute("aria-current", false);
		chip.setAttribute("aria-current", true);
		nav.scrollLeft = chip.offsetLeft - (nav.offsetWidth - chip.offsetWidth) / 2;
	}

	document.addEventListener("click", (event) => {
		const link = event.target.closest(".photo, [href^='#']");
		if (!link) return;
		event.preventDefault();
		if (link.matches(".photo")) openPhoto(link);
		else scrollToFragment(link);
	});
	dialog.addEventListener("click", () => dialog.close());
	if (nav) document.addEventListener("scroll", updateNavigation);
`;
