const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

/** Keeps the team's work out of Google's and Apple's backups, and out of their copies from phone to phone. */

const RULES = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const excludingAll = (tag) =>
  [`  <${tag}>`, ...DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`), `  </${tag}>`].join('\n');

// From Android 12, `allowBackup: false` no longer stops a transfer to a new phone.
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
${excludingAll('cloud-backup')}
${excludingAll('device-transfer')}
</data-extraction-rules>
`;

// iOS has no setting for this, only a mark on a folder. The database and all audio lie in Documents.
const MARK_DOCUMENTS = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${RULES}.xml`), RULES_XML);
      return mod;
    },
  ]);

const withRulesNamed = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return mod;
  });

const withDocumentsMarked = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-backup',
      src: mod.modResults.contents,
      newSrc: MARK_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

module.exports = (config) => withPlugins(config, [withRulesFile, withRulesNamed, withDocumentsMarked]);
