/* On a phone, a multiline TextInput without a height grows with its text. */
textarea {
	field-sizing: content;
}
