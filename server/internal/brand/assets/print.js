// Without JavaScript the button stays hidden, and the browser's own Print command gives the same page.
const printButton = document.getElementById("print");
printButton.hidden = false;
printButton.addEventListener("click", () => window.print());
