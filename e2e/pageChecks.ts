// Each of these runs in the page, and lists what is wrong.

export function smallTargets() {
  const controls = "button, input, textarea, [role=button], [role=radio], [role=checkbox]";
  return [...document.querySelectorAll(controls)]
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return (
        control.checkVisibility({ visibilityProperty: true }) && Math.min(width, height) < 43.99
      );
    })
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Text that leaves the screen or its own box sideways, other than in a row made to be scrolled. */
export function escapingText() {
  return [...document.querySelectorAll("[dir=auto]")]
    .filter((text) => {
      if (!text.checkVisibility({ visibilityProperty: true })) return false;
      const { left, right } = text.getBoundingClientRect();
      for (let box = text.parentElement; box; box = box.parentElement) {
        const style = getComputedStyle(box);
        if (style.overflowX === "auto") return false;
        const edge = box.getBoundingClientRect();
        const drawn = style.backgroundColor !== "rgba(0, 0, 0, 0)";
        if (drawn && (left < edge.left - 1 || right > edge.right + 1)) return true;
      }
      return false;
    })
    .slice(0, 5)
    .map((text) => text.textContent.slice(0, 40));
}

/** The share of the screen's height that the two bars leave for its content. */
export function roomForContent() {
  const body = [...document.querySelectorAll("main")].findLast((main) =>
    main.checkVisibility({ visibilityProperty: true }),
  );
  return body.clientHeight / innerHeight;
}
