module.exports = {
    name: 'Sotto',
    slug: 'sotto-preview',
    platforms: ['web'],
    // Expo reads a relative path from the working directory, which is the repository's root.
    web: { favicon: require.resolve('../assets/icon.png') },
};
