import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";

import { useSessionStage } from "../Hooks/useSession";
import ArticleScreen from "../Screens/Article/ArticleScreen";
import BalancesScreen from "../Screens/Balances/BalancesScreen";
import BlockedUsersScreen from "../Screens/BlockedUsers/BlockedUsersScreen";
import DeleteAccountScreen from "../Screens/DeleteAccount/DeleteAccountScreen";
import HomeScreen from "../Screens/Home/HomeScreen";
import IdeasScreen from "../Screens/Ideas/IdeasScreen";
import JoinPoolScreen from "../Screens/JoinPool/JoinPoolScreen";
import PaymentMethodsScreen from "../Screens/PaymentMethods/PaymentMethodsScreen";
import PoolDetailScreen from "../Screens/PoolDetail/PoolDetailScreen";
import CreatePoolScreen from "../Screens/PoolWizard/CreatePoolScreen";
import EditTermsScreen from "../Screens/PoolWizard/EditTermsScreen";
import CompleteProfileScreen from "../Screens/Profile/CompleteProfileScreen";
import EditProfileScreen from "../Screens/Profile/EditProfileScreen";
import ProfileLoadingScreen from "../Screens/Profile/ProfileLoadingScreen";
import UnderageScreen from "../Screens/Profile/UnderageScreen";
import ReceiptScreen from "../Screens/Receipt/ReceiptScreen";
import ReportsScreen from "../Screens/Reports/ReportsScreen";
import SettingsScreen from "../Screens/Settings/SettingsScreen";
import SignInCodeScreen from "../Screens/SignInCode/SignInCodeScreen";
import WelcomeScreen from "../Screens/Welcome/WelcomeScreen";
import PoolRoute from "./PoolRoute";

const Stack = createNativeStackNavigator();

// The first screen of a stage is its initial route.
const SCREENS_BY_STAGE = {
  signedOut: { Welcome: WelcomeScreen, SignInCode: SignInCodeScreen, Article: ArticleScreen },
  loading: { ProfileLoading: ProfileLoadingScreen },
  needsProfile: { CompleteProfile: CompleteProfileScreen },
  underage: { Underage: UnderageScreen },
  ready: {
    Home: HomeScreen,
    Ideas: IdeasScreen,
    Settings: SettingsScreen,
    CreatePool: CreatePoolScreen,
    JoinPool: JoinPoolScreen,
    PoolDetail: (props) => <PoolRoute {...props} component={PoolDetailScreen} />,
    EditTerms: (props) => <PoolRoute {...props} component={EditTermsScreen} />,
    Balances: (props) => <PoolRoute {...props} component={BalancesScreen} />,
    Receipt: (props) => <PoolRoute {...props} component={ReceiptScreen} />,
    EditProfile: EditProfileScreen,
    PaymentMethods: PaymentMethodsScreen,
    BlockedUsers: BlockedUsersScreen,
    DeleteAccount: DeleteAccountScreen,
    Reports: ReportsScreen,
    Article: ArticleScreen,
  },
};

const BOTTOM_BAR_ROUTES = ["Home", "Ideas", "Settings"];

export default function RootNavigator() {
  const stage = useSessionStage();
  const isMotionReduced = useReducedMotion();

  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    animation: isMotionReduced || BOTTOM_BAR_ROUTES.includes(route.name) ? "none" : "default",
  });

  return (
    <Stack.Navigator screenOptions={getScreenOptions}>
      {Object.entries(SCREENS_BY_STAGE[stage]).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} navigationKey={stage} />
      ))}
    </Stack.Navigator>
  );
}
