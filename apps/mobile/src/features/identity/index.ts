import type { Challenge, CodeAnswer } from '@naira/contract';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import KeyRound from 'lucide-react-native/icons/key-round';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { Feature } from '../../navigation';
import type { Stage } from '../../navigation/feature';
import { type CodePurpose, CodeScreen } from './code-screen';
import { BiometricsScreen } from './onboarding/biometrics-screen';
import { KycScreen } from './onboarding/kyc-screen';
import { SecureScreen } from './onboarding/secure-screen';
import { SetPinScreen } from './onboarding/set-pin-screen';
import { SignUpScreen } from './onboarding/sign-up-screen';
import { ForgotPasswordScreen, NewPasswordScreen } from './recovery/forgot-password';
import { LockActions, ResetPinScreen } from './recovery/forgot-pin';
import { IdentityReviewScreen, ReviewSelfieScreen } from './recovery/identity-review';
import { ChangePinScreen } from './settings/change-pin-screen';
import { DailyLimitScreen } from './settings/daily-limit-screen';
import { DevicesScreen } from './settings/devices-screen';
import { FreezeScreen } from './settings/freeze-screen';
import { PasswordScreen } from './settings/password-screen';
import { ProfileScreen } from './settings/profile-screen';
import { SignInMethodsScreen } from './settings/sign-in-methods-screen';
import { SignInScreen } from './sign-in/sign-in-screen';
import { WelcomeScreen } from './sign-in/welcome-screen';

declare module '../../navigation/screens' {
  interface Screens {
    Welcome: undefined;
    SignIn: undefined;
    SignUp: undefined;
    Code: { purpose: CodePurpose; challenge: Challenge };
    Secure: CodeAnswer;
    Kyc: undefined;
    SetPin: undefined;
    Biometrics: undefined;
    ForgotPassword: { phone: string };
    NewPassword: CodeAnswer;
    ResetPin: CodeAnswer;
    IdentityReview: { phone: string };
    ReviewSelfie: CodeAnswer;
    Profile: undefined;
    ChangePin: undefined;
    SignInMethods: undefined;
    Password: undefined;
    Devices: undefined;
    Freeze: undefined;
    DailyLimit: undefined;
  }
}

const WHEREVER_STUCK: Stage[] = ['signedOut', 'locked', 'main'];

export const identity: Feature = {
  screens: {
    Welcome: { component: WelcomeScreen, stages: ['signedOut'], isEntry: () => true },
    SignIn: { component: SignInScreen, stages: ['signedOut'] },
    SignUp: { component: SignUpScreen, stages: ['signedOut'] },
    Secure: { component: SecureScreen, stages: ['signedOut'] },
    Kyc: {
      component: KycScreen,
      stages: ['onboarding', 'main'],
      isEntry: (user) => !user?.kycSubmittedAt || user.kycStatus === 'rejected',
      path: 'verify',
    },
    SetPin: { component: SetPinScreen, stages: ['onboarding'], isEntry: () => true },
    Biometrics: { component: BiometricsScreen, stages: ['onboarding'] },
    Code: { component: CodeScreen, stages: WHEREVER_STUCK },
    ForgotPassword: { component: ForgotPasswordScreen, stages: WHEREVER_STUCK },
    NewPassword: { component: NewPasswordScreen, stages: WHEREVER_STUCK },
    IdentityReview: { component: IdentityReviewScreen, stages: WHEREVER_STUCK },
    ReviewSelfie: { component: ReviewSelfieScreen, stages: WHEREVER_STUCK },
    ResetPin: { component: ResetPinScreen, stages: ['locked', 'main'] },
    Profile: { component: ProfileScreen, path: 'me/profile' },
    ChangePin: { component: ChangePinScreen },
    SignInMethods: { component: SignInMethodsScreen, path: 'me/sign-in' },
    Password: { component: PasswordScreen },
    Devices: { component: DevicesScreen, path: 'me/devices' },
    Freeze: { component: FreezeScreen, path: 'me/freeze' },
    DailyLimit: { component: DailyLimitScreen, path: 'me/daily-limit' },
  },
  shortcuts: {
    meRows: [
      {
        group: 'Security',
        label: 'Freeze my money',
        icon: Snowflake,
        to: ['Freeze'],
        order: 10,
      },
      { group: 'Security', label: 'Change PIN', icon: RectangleEllipsis, to: ['ChangePin'], order: 20 },
      {
        group: 'Security',
        label: 'Sign-in and unlock',
        icon: KeyRound,
        to: ['SignInMethods'],
        order: 30,
      },
      { group: 'Security', label: 'Devices', icon: Smartphone, to: ['Devices'], order: 40 },
      { group: 'Security', label: 'Daily limit', icon: SlidersHorizontal, to: ['DailyLimit'], order: 60 },
    ],
  },
  slots: { lockActions: [LockActions] },
};
