import { CONTACT_EMAIL } from './contact';

export const DISCLAIMER_SECTIONS = {
	medical: {
		title: 'Not a medical device',
		text: 'Nearbeat doesn’t diagnose or treat anything. For any question about your health, seek professional medical advice.',
	},
	emergency: {
		title: 'Not an emergency service',
		text: 'Nobody is monitoring your readings or trips. If someone needs help, call your local emergency number.',
	},
	timing: {
		title: 'Updates can be late',
		text: 'Your watch and phone decide when to measure. Readings, locations and alerts can be late, wrong or missing.',
	},
};

const PRIVACY_SECTIONS = [
	{
		title: 'What we store',
		text: 'Your email, name, photo, status, friends, messages, reports, settings, plan and signed-in phones. We store the health types you turn on, whether or not you share them. We receive your location only while you share it, are on a trip, or have “Record my routes” on.',
	},
	{
		title: 'Who sees it',
		text: 'Friends see your name, photo and status. They see readings, location and trips only when you turn those on for them. People you swap codes with see your name and photo. Your email and route history are never shown to friends.',
	},
	{
		title: 'Reports',
		text: 'A moderator sees a report and any messages attached to it, never health or location data. Messages are stored on our server and are not end-to-end encrypted.',
	},
	{
		title: 'Other companies',
		text: 'Maps come from Google, which learns the area you look at. Apple or Google handles payment, so we never see your card. An email provider delivers your sign-in codes.',
	},
	{
		title: 'How long we keep it',
		text: 'Readings, locations and trips are deleted after 90 days. Delete your account and friends stop seeing you right away; everything else is erased within 30 days.',
	},
	{
		title: 'Your choices',
		text: `Pause sharing, download your data or erase it in More, under Privacy. Questions? Write to ${CONTACT_EMAIL}.`,
	},
];

const TERMS_SECTIONS = [
	{
		title: 'Your account',
		text: 'Use an email address that is yours, and share only your own readings and location. You can delete your account in Settings at any time.',
	},
	{
		title: 'Be kind',
		text: 'Don’t harass, spam or impersonate anyone, and never use Nearbeat to follow someone who hasn’t agreed to it. You can block or report anyone. We suspend accounts that break these rules.',
	},
	{
		title: 'Nearbeat Plus',
		text: 'Plus is billed by the App Store or Google Play and renews until you cancel it there. The store handles refunds. Deleting your account doesn’t cancel it.',
	},
	{
		title: 'No guarantees',
		text: 'Nearbeat is not a medical device or an emergency service. It can be unavailable, and arrival times are estimates. Don’t rely on it for anyone’s health or safety.',
	},
	{ title: 'Contact', text: `Write to ${CONTACT_EMAIL}.` },
];

/** The pages under `/legal/`, by the last segment of their path. */
export const LEGAL_PAGES = {
	privacy: {
		title: 'Privacy statement',
		summary: 'Your health and location data are never sold, or used for advertising or analytics.',
		sections: PRIVACY_SECTIONS,
	},
	terms: {
		title: 'Terms of use',
		summary: 'Nearbeat is for friends who choose to share with each other.',
		sections: TERMS_SECTIONS,
	},
	disclaimer: {
		title: 'Medical disclaimer',
		summary: 'Nearbeat is for feeling close, not for making health decisions.',
		sections: Object.values(DISCLAIMER_SECTIONS),
	},
};
