// The bank refuses a form that arrives twice, so the button is only for browsers without JavaScript.
document.querySelector("button").disabled = true;
document.forms[0].submit();
