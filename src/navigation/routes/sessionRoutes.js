import { AcceptInviteScreen } from '../../screens/account/AcceptInviteScreen';
import { CreateOrganizationScreen } from '../../screens/account/CreateOrganizationScreen';
import { DeactivatedScreen } from '../../screens/account/DeactivatedScreen';
import { SignInCodeScreen } from '../../screens/account/SignInCodeScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { WelcomeScreen } from '../../screens/account/WelcomeScreen';

export const signInRoutes = { SignIn: SignInScreen, SignInCode: SignInCodeScreen };

export const onboardingRoutes = {
  Welcome: WelcomeScreen,
  CreateOrganization: CreateOrganizationScreen,
  AcceptInvite: AcceptInviteScreen,
};

export const deactivatedRoutes = { Deactivated: DeactivatedScreen };
