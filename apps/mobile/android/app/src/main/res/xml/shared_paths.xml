<paths>
    <!-- FileProvider has no element for noBackupFilesDir, which holds the unsaved copies. -->
    <files-path name="work" path="../no_backup/work/" />
    <external-path name="library" path="." />
</paths>
