import {readFileSync} from 'node:fs';

import Handlebars from 'handlebars';

/** Compiles a Handlebars template, which HTML-escapes every value that it shows. */
export function loadHtmlTemplate<Context>(url: URL): (context: Context) => string {
    return Handlebars.compile<Context>(readFileSync(url, 'utf8'));
}
