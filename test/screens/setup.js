// Stand-ins that native libraries publish for Jest.
