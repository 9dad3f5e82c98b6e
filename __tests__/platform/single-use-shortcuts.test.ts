import withSingleUseShortcuts from '@/plugins/with-single-use-shortcuts';

const MAIN_ACTIVITY = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`;

test('MainActivity clears a used shortcut before the library reads its intent', async () => {
  const config = withSingleUseShortcuts({ name: 'Notuur', slug: 'notuur' });

  const { modResults } = await Reflect.get(config, 'mods').android.mainActivity({
    modResults: { contents: MAIN_ACTIVITY },
    modRequest: {},
  });

  expect(modResults.contents).toMatch(/fun onCreate[^]+ACTION_MAIN[^]+super\.onCreate/);
});
