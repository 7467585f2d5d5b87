const { cp } = require('node:fs/promises');
const { basename, join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const TARGETS = ['widget', 'watch'];
const FONTS = ['500Medium', '600SemiBold', '700Bold'].map((weight) =>
  require.resolve(`@expo-google-fonts/manrope/${weight}/Manrope_${weight}.ttf`),
);

/** Puts Manrope in the Apple targets' folders, since Xcode bundles whatever it finds there. */
module.exports = function withTargetFonts(config) {
  return withDangerousMod(config, [
    'ios',
    async (mod) => {
      for (const target of TARGETS) {
        const folder = join(mod.modRequest.projectRoot, 'targets', target);
        for (const font of FONTS) await cp(font, join(folder, basename(font)));
      }
      return mod;
    },
  ]);
};
