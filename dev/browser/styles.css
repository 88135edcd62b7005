/* Makes text inputs behave as they do on a phone: no focus ring, and growing with their text. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

dialog {
  width: 250px;
  padding: 20px;
  border: 0;
  border-radius: 28px;
  background: light-dark(#ffffff, #202023);
  font:
    15px/20px Inter_400Regular,
    sans-serif;
}

dialog::backdrop {
  background: #00000066;
}

dialog strong {
  display: block;
  margin-bottom: 12px;
  font:
    17px/22px Inter_600SemiBold,
    sans-serif;
}

dialog button {
  width: 100%;
  min-height: 44px;
  margin-top: 8px;
  border: 0;
  border-radius: 22px;
  background: light-dark(#f0f0ee, #333337);
  font:
    15px Inter_500Medium,
    sans-serif;
}

dialog button.destructive {
  color: light-dark(#c9302c, #ff8a84);
}

input.date-time {
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: light-dark(#f5f5f3, #202023);
  font:
    20px Inter_400Regular,
    sans-serif;
}
