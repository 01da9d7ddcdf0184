/** Subscribes `member` through the API. `period` is "monthly" (30 days) or "annual". */
function grantPlus(member, period, purchasedAt = Date.now()) {
	const receipt = `dev:${member.id}:app.nearbeat.plus.${period}:${purchasedAt}`;
	return member.sendRequest('POST', '/purchases', { store: 'apple', receipt });
}

function getSubscribeButton(page) {
	return page.getByRole('button', { name: 'Subscribe for $29.99 a year' });
}

module.exports = { getSubscribeButton, grantPlus };
