// Package brand embeds the logo, fonts and stylesheet of the server's pages and documents.
package brand

import "embed"

// Assets holds the files of the assets directory.
//
//go:embed assets
var Assets embed.FS
