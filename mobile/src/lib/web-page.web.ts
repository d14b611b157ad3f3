import { z } from 'zod';
import '../web-page.css';
import { translator } from './i18n';

// The page's content security policy forbids the code that zod would generate.
z.config({ jitless: true });

const declareLanguage = (): void => void (document.documentElement.lang = translator.language);
declareLanguage();
translator.on('languageChanged', declareLanguage);
