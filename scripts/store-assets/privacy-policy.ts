import germanPrivacy from "@/locales/de/privacy.json";
import englishPrivacy from "@/locales/en/privacy.json";
import spanishPrivacy from "@/locales/es/privacy.json";
import frenchPrivacy from "@/locales/fr/privacy.json";
import italianPrivacy from "@/locales/it/privacy.json";
import portuguesePrivacy from "@/locales/pt/privacy.json";

function formatTranslation({ title, headline, summary, topics }: typeof englishPrivacy): string {
  const sections = Object.values(topics).map((topic) => `## ${topic.title}\n\n${topic.text}\n`);
  return [`# Doorleaf: ${title}\n\n**${headline}.** ${summary}\n`, ...sections].join("\n");
}

/** Returns the app's Privacy page in every language, as Markdown. */
export function formatPrivacyPolicy(): string {
  return [englishPrivacy, spanishPrivacy, frenchPrivacy, italianPrivacy, portuguesePrivacy, germanPrivacy]
    .map(formatTranslation)
    .join("\n");
}
