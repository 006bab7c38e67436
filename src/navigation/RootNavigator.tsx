import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AssemblerScreen } from '../screens/assembler/AssemblerScreen';
import { BubbleScreen } from '../screens/bubble/BubbleScreen';
import { DrawScreen } from '../screens/draw/DrawScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { FilmPlayerScreen } from '../screens/film-player/FilmPlayerScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { LicensesScreen } from '../screens/licenses/LicensesScreen';
import { MotionCaptureScreen } from '../screens/motion-capture/MotionCaptureScreen';
import { MusicScreen } from '../screens/music/MusicScreen';
import { NewProjectScreen } from '../screens/new-project/NewProjectScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PhotoImportScreen } from '../screens/photo-import/PhotoImportScreen';
import { PuppetLibraryScreen } from '../screens/puppet-library/PuppetLibraryScreen';
import { RecentlyDeletedScreen } from '../screens/recently-deleted/RecentlyDeletedScreen';
import { RigScreen } from '../screens/rig/RigScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { VoiceRecordScreen } from '../screens/voice-record/VoiceRecordScreen';
import type { RouteParameters } from '../types/routes';
import { DialogFrame } from './DialogFrame';
import { useScreenOptions } from './useScreenOptions';

const Stack = createNativeStackNavigator<RouteParameters>();

function renderDialog(props: { children: ReactNode }): React.JSX.Element {
  return <DialogFrame>{props.children}</DialogFrame>;
}

export function RootNavigator(): React.JSX.Element {
  const options = useScreenOptions();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group screenOptions={options.page}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="PuppetLibrary" component={PuppetLibraryScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={options.editor}>
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Draw" component={DrawScreen} />
        <Stack.Screen name="Rig" component={RigScreen} />
        <Stack.Screen name="Assembler" component={AssemblerScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={options.modal}>
        <Stack.Screen name="Bubble" component={BubbleScreen} />
        <Stack.Screen name="MotionCapture" component={MotionCaptureScreen} />
        <Stack.Screen name="VoiceRecord" component={VoiceRecordScreen} />
        <Stack.Screen name="FilmPlayer" component={FilmPlayerScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={options.form} screenLayout={renderDialog}>
        <Stack.Screen name="PhotoImport" component={PhotoImportScreen} />
        <Stack.Screen name="Music" component={MusicScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen
          name="RecentlyDeleted"
          component={RecentlyDeletedScreen}
        />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Group>
      <Stack.Group
        screenOptions={options.modalForm}
        screenLayout={renderDialog}
      >
        <Stack.Screen name="NewProject" component={NewProjectScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
