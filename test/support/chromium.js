import which from 'which';

const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, { nothrow: true }));
const executablePath = process.env.CHROMIUM_PATH || onPath.find(Boolean);
if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its program.');

// Where there is no GPU, drawing in software is far cheaper than emulating one.
export const launchOptions = { executablePath, args: ['--disable-quic', '--disable-gpu'] };

const inLondon = { locale: 'en-GB', timezoneId: 'Europe/London' };
export const PHONE = { ...inLondon, viewport: { width: 390, height: 844 }, hasTouch: true };
export const LAPTOP = { ...inLondon, viewport: { width: 1280, height: 800 } };
export const TV = { ...inLondon, viewport: { width: 1920, height: 1080 } };

/** Options for a browser context that is already signed in as a caller from `signIn`. */
export const signedInAs = ({ url, token, user }) => ({
  storageState: {
    cookies: [],
    origins: [
      {
        origin: url,
        localStorage: [
          { name: 'tallyho.token', value: token },
          { name: 'tallyho.user', value: JSON.stringify(user) },
        ],
      },
    ],
  },
});
